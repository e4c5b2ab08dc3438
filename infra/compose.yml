name: dogear

services:
  caddy:
    image: caddy:2-alpine
    restart: unless-stopped
    environment:
      DOGEAR_DOMAIN: ${DOGEAR_DOMAIN:?Set DOGEAR_DOMAIN in .env}
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    depends_on:
      - api

  api:
    build:
      context: ..
      dockerfile: infra/Dockerfile
    restart: unless-stopped
    init: true
    stop_grace_period: 30s
    env_file: .env
    environment:
      BEHIND_TLS_PROXY: 'true'
      DATABASE_URL: postgres://dogear@database/dogear
      # Kept out of the address, where some characters would need escaping.
      PGPASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - files:/data
    healthcheck:
      test:
        - CMD
        - node
        - --eval
        - "fetch('http://127.0.0.1:4280/health').then(({ ok }) => process.exit(ok ? 0 : 1))"
      start_period: 1m
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17-alpine
    restart: unless-stopped
    environment:
      POSTGRES_USER: dogear
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, dogear]
      interval: 5s
      start_period: 1m

volumes:
  certificates:
  database:
  files:

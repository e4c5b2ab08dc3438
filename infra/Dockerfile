FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp
WORKDIR /opt/dogear
RUN echo '{ "private": true, "allowScripts": { "better-sqlite3": true } }' > package.json \
  && npm install --no-audit --no-fund /tmp/dogear-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/dogear /opt/dogear
RUN install --directory --owner node --group node --mode 700 /data
ENV PATH=/opt/dogear/node_modules/.bin:$PATH DATA_DIR=/data HOST=0.0.0.0
USER node
VOLUME /data
EXPOSE 4280
ENTRYPOINT ["dogear"]
CMD ["serve"]

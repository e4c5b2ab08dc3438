import { serverAddressSchema } from './server-address';

test.each([
  ['dogear.example.org', 'https://dogear.example.org'],
  ['  HTTPS://Dogear.Example.org/app/ ', 'https://dogear.example.org'],
  ['dogear.example.org:8443', 'https://dogear.example.org:8443'],
  ['localhost:4280', 'http://localhost:4280'],
  ['http://127.0.0.1:4280/', 'http://127.0.0.1:4280'],
])('%s is the server %s', (typed, address) => {
  expect(serverAddressSchema.parse(typed)).toBe(address);
});

test.each([
  ['http://dogear.example.org', /https/],
  ['http://localhost.example.org', /https/],
  ['', /such as/],
  ['my rescue', /such as/],
  ['admin@example.org', /such as/],
  ['ftp://dogear.example.org', /such as/],
])('a release refuses "%s"', (typed, message) => {
  expect(serverAddressSchema.safeParse(typed).error.issues[0].message).toMatch(message);
});

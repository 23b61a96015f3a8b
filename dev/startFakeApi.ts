import { startFakeApi } from './servers/fakeApi';

const port = Number(process.env.FAKE_API_PORT ?? 8001);

void startFakeApi(port).then(({ url }) => {
  console.log(`Fake API on ${url}/<scenario>. Open the app with ?api=${url}/updated, for example.`);
});

import { startHttpFake } from './server';

void startHttpFake(Number(process.env.API_PORT ?? 8000)).then(({ url }) =>
  console.log(`HTTP fake: ${url}`)
);

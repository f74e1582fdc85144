// Runs the API, the worker, Metro and the preview until one fails or Ctrl-C.
import concurrently from 'concurrently';

const apiPort = process.env.API_PORT || '8000';
const metroPort = process.env.METRO_PORT || '8081';
const previewPort = process.env.PREVIEW_PORT || '5173';
const python = 'poetry -C packages/server run python';

console.log(`Largo preview: http://localhost:${previewPort}`);

const { result } = concurrently(
  [
    { name: 'api', command: `${python} -m dev.api --port ${apiPort}` },
    { name: 'worker', command: `${python} -m dev.worker` },
    { name: 'metro', command: `npm -w mobile start -- --port ${metroPort}` },
    {
      name: 'preview',
      command: 'npm -w mobile run preview',
      env: {
        API_URL: `http://127.0.0.1:${apiPort}`,
        PREVIEW_PORT: previewPort,
      },
    },
  ],
  { killOthersOn: ['failure'], prefixColors: ['auto'] }
);

result.catch(() => {
  process.exitCode = 1;
});

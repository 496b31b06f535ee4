// `npm run dev`: starts the API and the browser preview, and stops both when either ends.
import concurrently from 'concurrently';

const apiPort = process.env.PORT ?? '3000';
const previewPort = process.env.PREVIEW_PORT ?? '8081';

console.log(`Flueprint preview: http://localhost:${previewPort}`);
console.log(`Flueprint API:     http://localhost:${apiPort}`);

const { result } = concurrently(
  [
    { name: 'api', command: 'tsx dev/server.ts', env: { PORT: apiPort } },
    {
      name: 'app',
      command: `expo start dev --port ${Number(previewPort)}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}` },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});

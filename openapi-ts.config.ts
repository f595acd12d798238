import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/api/openapi.yaml',
  output: 'src/api/generated',
  plugins: [
    '@hey-api/typescript',
    { name: 'zod', dates: { offset: true } },
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: '@hey-api/sdk', validator: { response: true } },
  ],
});

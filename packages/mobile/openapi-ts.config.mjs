export default {
  input: '../server/openapi.json',
  output: 'src/services/api/generated',
  plugins: ['@hey-api/typescript', { name: 'zod', dates: { offset: true } }],
};

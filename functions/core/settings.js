// A deploy reads these from functions/.env.
export const REGION = process.env.FUNCTIONS_REGION ?? 'us-central1';
export const WEB_URL = process.env.WEB_URL ?? 'http://localhost:8081';

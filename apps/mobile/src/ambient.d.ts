declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_SERVER_URL?: string;
    EXPO_PUBLIC_SERVER_PORT?: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
  }
}

declare module '*.webp' {
  const asset: number;
  export default asset;
}

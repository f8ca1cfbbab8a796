/** Both the development server and the app's development entry read this variable. */
export const DEV_SERVER_PORT: string = process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? '8090';

/** How the stores and the phone know the app. The server's links and receipts must agree. */
export const APP_ID = "app.wagday";
export const APP_SCHEME = "wagday";

export type PushNotification = { conversationId: string; title: string; body: string };

/** All that the app knows of push. A vendor's SDK would go behind it. */
export type PushGateway = {
  /** The device's address at the vendor, or null where there is none. */
  register: () => Promise<string | null>;
  /** Returns the function that stops listening. */
  onReceive: (listener: (notification: PushNotification) => void) => () => void;
};

/** Where a tap on a message leads. */
export type MessageTarget = { screen: 'TripLive' | 'Payment' | 'Receipt'; tripId: string } | { screen: 'Contact' };

export interface PushMessage {
  title: string;
  body: string;
  target: MessageTarget;
}

/** Where messages come from. A push vendor would be a second implementation. */
export interface PushService {
  /** Gives the server this device's token, or takes it back while notifications are off. */
  register(): Promise<void>;
  /** Returns the function that stops listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}

export interface PushMessage {
  /** The `pushToken` of one signed-in phone. */
  token: string;
  /** In the seller's language, like the body. */
  title: string;
  body: string;
  data: {
    kind: 'new_reservation' | 'cancelled_reservation';
    reservationId: string;
    /** The screen that a tap opens. */
    url: string;
  };
}

/** Carries a notice to a phone. The operator plugs one in with GERLA_PUSH_SENDER. */
export interface PushSender {
  send(message: PushMessage): Promise<void>;
}

import type { Write } from './model.ts';

export type Reply = {
  status: number;
  text: string;
  /** The server's writes to each document whose copy the reply holds, by the document's id. */
  writesById: Map<string, Write[]>;
};

/** A request on its way to the server or, once it has a `reply`, on its way back. It moves only when it is told to. */
export type Message = {
  sender: string;
  path: string;
  init: RequestInit;
  /** The writes that the phone had when it made the request. */
  writes: Write[];
  reply?: Reply;
  /** Tells the phone. Without a reply, its request fails. */
  settle: (reply?: Reply) => void;
};

export class SimulatedNetwork {
  readonly #messages = new Set<Message>();

  get requests(): Message[] {
    return [...this.#messages].filter(({ reply }) => !reply);
  }

  get replies(): Message[] {
    return [...this.#messages].filter(({ reply }) => reply);
  }

  add(message: Message): void {
    this.#messages.add(message);
  }

  handOver(message: Message): void {
    this.#messages.delete(message);
    message.settle(message.reply);
  }

  lose(message: Message): void {
    this.#messages.delete(message);
    message.settle();
  }

  loseAllOf(sender: string): void {
    for (const message of this.#messages) if (message.sender === sender) this.lose(message);
  }
}

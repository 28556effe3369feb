import { setImmediate } from 'node:timers/promises';
import type { SeededRandom } from '@journal/core/testing';
import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import type { Server } from '../../api/src/server';
import { answer } from './server';

interface Caller {
  device: string;
  resolve: (reply: AxiosResponse) => void;
  reject: (error: Error) => void;
}

/** A request with no caller was repeated, or given up on. It can still reach the server at any time. */
type Message =
  { request: InternalAxiosRequestConfig; caller?: Caller } | { reply: AxiosResponse; caller: Caller };

/** Lets the devices act on what they were just given. They wait on nothing but promises. */
export const settle = (): Promise<void> => setImmediate();

/** Holds every request and reply until told to move one, so that a seed fixes their order. */
export class FaultyNetwork {
  private messages: Message[] = [];

  constructor(
    private readonly server: Server,
    private readonly random: SeededRandom,
    private readonly onRequest: (device: string, request: InternalAxiosRequestConfig) => void,
  ) {}

  get isIdle(): boolean {
    return this.messages.length === 0;
  }

  adapterFor(device: string): AxiosAdapter {
    return (request) =>
      new Promise((resolve, reject) => {
        this.onRequest(device, request);
        this.messages.push({ request, caller: { device, resolve, reject } });
      });
  }

  /** The device's app has quit: its requests may still arrive, and no reply will. */
  hangUp(device: string): void {
    this.messages = this.messages.flatMap((message) => {
      if (message.caller?.device !== device) return message;
      return 'request' in message ? { request: message.request } : [];
    });
  }

  /** Delivers, drops, delays or repeats any one message. */
  async moveOne(faultRate: number): Promise<void> {
    const [message] = this.messages.splice(this.random.integer(0, this.messages.length - 1), 1);
    if (!message) return;
    const fault = this.random.chance(faultRate) ? this.random.pick(['drop', 'delay', 'repeat']) : null;

    if ('request' in message && (fault === 'delay' || fault === 'repeat')) {
      this.messages.push({ request: message.request });
    }
    if (fault === 'drop' || fault === 'delay') message.caller?.reject(new Error('Timed out'));
    else if ('reply' in message) message.caller.resolve(message.reply);
    else {
      const reply = await answer(this.server, message.request);
      if (reply.status >= 500) throw new Error(`The server failed: ${reply.data}`);
      if (message.caller) this.messages.push({ reply, caller: message.caller });
    }
    await settle();
  }
}

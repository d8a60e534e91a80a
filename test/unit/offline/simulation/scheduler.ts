import { noop } from 'es-toolkit';
import { Failure } from '../../../../src/domain/failure';
import { MINUTE } from '../../../../src/domain/time';
import { flushPromises } from '../../support/flushPromises';
import type { Clock } from './clock';

/** A request that hangs for longer never reaches the server. */
const MAX_REQUEST_LIFETIME_MS = 5 * MINUTE;
const MAX_STEP_COUNT = 5000;

export type Outcome = 'succeed' | 'fail' | 'hang' | 'reorder';
type Channel = 'storage' | 'network';
type Phase = 'request' | 'response';

interface Operation {
  channel: Channel;
  name: string;
  phase: Phase;
  startedAt: number;
  execute: () => void;
  respond: () => void;
  reject: (error: Error) => void;
}

/**
 * Queues all storage and network I/O. An operation takes two steps: its request
 * takes effect, then its response reaches the app. A test chooses each step's outcome.
 */
export class Scheduler {
  private queue: Operation[] = [];
  private hungOperations: Operation[] = [];
  afterStep: () => void = noop;

  constructor(private clock: Clock) {}

  enqueue<T>(channel: Channel, name: string, execute: () => T) {
    return new Promise<T>((resolve, reject) => {
      let settle = noop;
      this.queue.push({
        channel,
        name,
        phase: 'request',
        startedAt: this.clock.getServerTime(),
        execute: () => {
          try {
            const result = execute();
            settle = () => resolve(result);
          } catch (error) {
            settle = () => reject(error);
          }
        },
        respond: () => settle(),
        reject,
      });
    });
  }

  /** Runs one step of the oldest operation. Storage never hangs; it is reordered instead. */
  async runStep(outcome: Outcome = 'succeed') {
    const operation = this.queue.shift();
    if (!operation) {
      return;
    }
    if (outcome === 'fail' || this.isExpired(operation)) {
      this.failOperation(operation);
    } else if (outcome === 'succeed') {
      this.advanceOperation(operation);
    } else if (outcome === 'hang' && operation.channel === 'network') {
      this.hungOperations.push(operation);
    } else {
      this.queue.push(operation);
    }
    await flushPromises();
    this.afterStep();
  }

  runUntilIdle() {
    return this.runWhile(() => this.queue.length > 0);
  }

  /** Stops just before the given phase of the next operation called `name`. */
  async runUntil(name: string, phase: Phase) {
    await this.runWhile(() => {
      const [next] = this.queue;
      if (!next) {
        throw new Error(`Queue is empty: no ${phase} of ${name} was scheduled`);
      }
      return next.name !== name || next.phase !== phase;
    });
  }

  /** Moves a hung operation to the head of the queue. `index` wraps around. */
  resumeHungOperation(index = 0) {
    const { hungOperations } = this;
    if (hungOperations.length > 0) {
      this.queue.unshift(
        ...hungOperations.splice(index % hungOperations.length, 1),
      );
    }
  }

  resumeAllHungOperations() {
    this.queue.push(...this.hungOperations.splice(0));
  }

  /** After a kill, no callback runs, but a request already sent can still reach the server. */
  detachProcess() {
    this.hungOperations = [...this.hungOperations, ...this.queue]
      .filter(
        ({ channel, phase }) => channel === 'network' && phase === 'request',
      )
      .map(operation => ({ ...operation, respond: noop, reject: noop }));
    this.queue = [];
  }

  private async runWhile(shouldContinue: () => boolean) {
    await flushPromises();
    for (let stepCount = 0; shouldContinue(); stepCount += 1) {
      if (stepCount === MAX_STEP_COUNT) {
        throw new Error(`I/O loop: still busy after ${MAX_STEP_COUNT} steps`);
      }
      await this.runStep();
    }
  }

  private isExpired({ channel, startedAt }: Operation) {
    const ageMs = this.clock.getServerTime() - startedAt;
    return channel === 'network' && ageMs > MAX_REQUEST_LIFETIME_MS;
  }

  private advanceOperation(operation: Operation) {
    if (operation.phase === 'request') {
      operation.execute();
      this.queue.push({ ...operation, phase: 'response' });
    } else {
      operation.respond();
    }
  }

  private failOperation(operation: Operation) {
    if (operation.channel === 'network') {
      operation.reject(new Failure('offline'));
    } else if (operation.phase === 'request') {
      operation.reject(new Error(`Storage failure in ${operation.name}`));
    } else {
      // Storage is transactional: a committed operation does not report failure.
      operation.respond();
    }
  }
}

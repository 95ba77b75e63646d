import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

const SHUTDOWN_TIMEOUT_MS = 5000;

/** Child processes that are stopped together. */
export class ProcessGroup {
  private readonly children: ChildProcess[] = [];
  private readonly exits: Promise<unknown>[] = [];

  startProcess(command: string, commandArguments: string[], options: SpawnOptions): void {
    const child = spawn(command, commandArguments, {
      stdio: ['ignore', 'inherit', 'inherit'],
      ...options,
    });
    this.children.push(child);
    this.exits.push(once(child, 'exit'));
  }

  async waitForFirstExit(): Promise<void> {
    await Promise.race(this.exits);
  }

  async stopAll(): Promise<void> {
    this.sendSignal('SIGTERM');
    const timer = setTimeout(() => this.sendSignal('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
    await Promise.allSettled(this.exits);
    clearTimeout(timer);
  }

  private sendSignal(signal: NodeJS.Signals): void {
    for (const child of this.children) child.kill(signal);
  }
}

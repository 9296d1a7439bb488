import { spawn, type SpawnOptions } from 'node:child_process';
import { createInterface } from 'node:readline';

export interface RunningProcess {
    pid: number;
    /** The output line that signalled readiness. */
    readyMatch: RegExpExecArray;
    /** Resolves once the process has exited. */
    close(signal?: NodeJS.Signals): Promise<void>;
}

interface ProcessOptions extends Pick<SpawnOptions, 'cwd' | 'env'> {
    readyPattern: RegExp;
    /** Receives each line that the process writes once it is ready. */
    onOutputLine?: (line: string) => void;
}

/** Starts a long-running program. Rejects with its output if it exits before it is ready. */
export function startProcess(
    command: string,
    commandArguments: string[],
    { readyPattern, onOutputLine, ...spawnOptions }: ProcessOptions,
): Promise<RunningProcess> {
    const child = spawn(command, commandArguments, { ...spawnOptions, stdio: 'pipe' });
    const terminateChild = (): boolean => child.kill();
    process.once('exit', terminateChild);
    const exited = new Promise<void>((resolve) => child.once('close', () => resolve()));

    async function close(signal?: NodeJS.Signals): Promise<void> {
        child.kill(signal);
        await exited;
    }

    return new Promise((resolve, reject) => {
        const startupLines: string[] = [];
        let isReady = false;

        function handleLine(line: string): void {
            if (isReady) {
                onOutputLine?.(line);
                return;
            }
            startupLines.push(line);
            const readyMatch = readyPattern.exec(line);
            if (readyMatch) {
                isReady = true;
                resolve({ pid: child.pid as number, readyMatch, close });
            }
        }

        createInterface(child.stdout).on('line', handleLine);
        createInterface(child.stderr).on('line', handleLine);
        child.once('error', reject);
        child.once('close', (exitCode) => {
            process.off('exit', terminateChild);
            const commandLine = [command, ...commandArguments].join(' ');
            reject(new Error(`${commandLine}: exitCode=${exitCode}\n${startupLines.join('\n')}`));
        });
    });
}

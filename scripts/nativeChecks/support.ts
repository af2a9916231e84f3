import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

export const PLATFORMS = ['ios', 'android'] as const;

export const EXPO_CLI = require.resolve('expo/bin/cli');

/** Runs a Node script with Expo's network access off, and returns its standard output. */
export function runScript(scriptPath: string, args: string[], env: Record<string, string> = {}): string {
  return execFileSync(process.execPath, [scriptPath, ...args], {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

/** Call it at module level: the directory is removed after the file's tests. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'depthmark-'));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Returns the paths of all files below `directory`, relative to it. */
export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter(filePath =>
    statSync(path.join(directory, filePath)).isFile(),
  );
}

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

import { execFileSync } from 'node:child_process';

/** Runs one of Expo's commands with none of the shell's settings, as Xcode does. */
export function runTool(command, cwd, settings = {}) {
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const args = ['--no', '--', ...command.split(' ')];
  return execFileSync('npx', args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}

import { execSync } from 'node:child_process';

export function setup() {
  execSync('npm run build --silent', { stdio: 'inherit' });
}

import { execSync } from 'node:child_process';

/** Jest's global setup: the tests that start processes run the production build. */
export default function build() {
  execSync('npm run --silent build', { stdio: 'inherit' });
}

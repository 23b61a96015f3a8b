// `npm run codegen`. With --check it writes to a temporary directory and compares instead.
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const OPENAPI_FILE = 'server/openapi.json';
const REFERENCE_FILE = 'assets/reference.json';
const API_DIRECTORY = 'src/api';
const GENERATED_FILES = [
  OPENAPI_FILE,
  REFERENCE_FILE,
  `${API_DIRECTORY}/types.gen.ts`,
  `${API_DIRECTORY}/zod.gen.ts`,
];

function runServerCli(...commandArguments: string[]): void {
  execFileSync('poetry', ['-C', 'server', 'run', 'tillera-server', ...commandArguments], {
    stdio: 'inherit',
  });
}

async function generateFiles(outputDirectory: string): Promise<void> {
  const resolvePath = (file: string): string => path.resolve(outputDirectory, file);
  for (const file of GENERATED_FILES)
    mkdirSync(path.dirname(resolvePath(file)), { recursive: true });

  runServerCli('export-openapi', resolvePath(OPENAPI_FILE));
  runServerCli('export-reference', 'data', resolvePath(REFERENCE_FILE));
  const { createClient } = await import('@hey-api/openapi-ts');
  await createClient({
    input: resolvePath(OPENAPI_FILE),
    output: { path: resolvePath(API_DIRECTORY), entryFile: false },
    plugins: ['@hey-api/typescript', { name: 'zod', requests: false }],
    logs: { level: 'silent', file: false },
  });
}

async function checkFiles(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tillera-codegen-'));
  try {
    await generateFiles(temporaryDirectory);
    const staleFiles = GENERATED_FILES.filter(
      (file) => !readFileSync(file).equals(readFileSync(path.join(temporaryDirectory, file))),
    );
    if (staleFiles.length > 0)
      throw new Error(`Run "npm run codegen" to update ${staleFiles.join(', ')}`);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

void (process.argv.includes('--check') ? checkFiles() : generateFiles('.'));

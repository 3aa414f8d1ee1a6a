import { format } from 'node:util';

// Kept until the test ends, since an error thrown from inside console.error could be caught by the code under test.
const complaints: Error[] = [];

for (const level of ['error', 'warn'] as const) {
  console[level] = (...parts) => complaints.push(new Error(`console.${level}: ${format(...parts)}`));
}

function throwFirstComplaint() {
  const [first] = complaints.splice(0);
  if (first) throw first;
}

afterEach(throwFirstComplaint);
afterAll(throwFirstComplaint);

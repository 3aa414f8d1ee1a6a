import { parseArgs } from 'node:util';
import { z } from 'zod';
import { startSimulator } from './simulator.ts';

const optionsSchema = z.object({
  runs: z.coerce.number().int().min(1).default(100),
  seed: z.coerce.number().int().min(0).default(1),
  story: z.boolean().default(false),
});

const { values } = parseArgs({
  options: { runs: { type: 'string' }, seed: { type: 'string' }, story: { type: 'boolean' } },
});
const { data: options, error } = optionsSchema.safeParse(values);
if (!options) {
  console.error(`${z.prettifyError(error)}\nUsage: npm run simulate -- [--runs 100] [--seed 1] [--story]`);
  process.exit(2);
}

const simulator = await startSimulator();
let failures = 0;

try {
  for (let done = 1; done <= options.runs; done++) {
    const seed = options.seed + done - 1;
    const { story, problems } = await simulator.run(seed);

    if (options.story) console.log(story.join('\n'));
    if (problems.length > 0) {
      failures += 1;
      console.log(
        [`Seed ${seed} failed. To see how: npm run simulate -- --runs 1 --seed ${seed} --story`, ...problems].join(
          '\n  ',
        ),
      );
    }
    if (done % 50 === 0 || done === options.runs) console.log(`${done} of ${options.runs} runs, ${failures} failed`);
  }
} finally {
  await simulator.close();
}
process.exitCode = failures > 0 ? 1 : 0;

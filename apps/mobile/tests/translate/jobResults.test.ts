import { applyOutput, mergeResults } from '../../src/utils/jobResults';
import { buildEngineOutput, buildResult } from '../fakes/fixtures';

const geminiOutput = buildEngineOutput({ engine: 'gemini', text: 'Buenas' });
const failedAzureOutput = buildEngineOutput({ engine: 'azure', text: '', error: 'timeout' });
const repairedResult = buildResult({
  combinedText: 'Hola de nuevo',
  engineOutputs: [buildEngineOutput({ engine: 'azure' }), geminiOutput],
});

test('a resend does not reword a complete result', () => {
  const completeResult = buildResult();
  expect(mergeResults(completeResult, repairedResult)).toBe(completeResult);
});

test('a resend replaces a result in which an engine failed', () => {
  const partialResult = buildResult({ engineOutputs: [failedAzureOutput, geminiOutput] });
  expect(mergeResults(partialResult, repairedResult)).toBe(repairedResult);
});

test('a resend keeps the engine that the user chose', () => {
  const partialResult = buildResult({ engineOutputs: [failedAzureOutput, geminiOutput] });
  expect(mergeResults(applyOutput(partialResult, geminiOutput), repairedResult)).toMatchObject({
    chosenEngine: 'gemini',
    combinedText: 'Buenas',
    engineOutputs: repairedResult.engineOutputs,
  });
});

test('choosing an output drops the pronunciation of the previous text', () => {
  expect(applyOutput(buildResult({ pronunciation: 'Ola' }), geminiOutput).pronunciation).toBeNull();
});

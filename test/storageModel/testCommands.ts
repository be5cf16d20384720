import { buildStepDraft, buildTest, createId } from '../builders';
import { pickItem, type CommandContext, type UserCommand } from './commands';
import {
  getModelRecords,
  NEW_STEP,
  type ModelRecords,
  type ModelStep,
  type ModelTest,
} from './model';

interface TestTarget {
  records: ModelRecords;
  test: ModelTest;
  choice: number;
}

function defineTestCommand(
  run: (context: CommandContext, target: TestTarget) => void,
): UserCommand {
  return (context, choice) => {
    const records = getModelRecords(context.model, context.model.activeAthleteId);
    const test = pickItem(records.tests, choice);
    if (test) run(context, { records, test, choice: Math.floor(choice / records.tests.length) });
  };
}

function defineStepCommand(
  run: (context: CommandContext, test: ModelTest, step: ModelStep) => void,
): UserCommand {
  return defineTestCommand((context, { test, choice }) => {
    const step = pickItem(test.steps, choice);
    if (step && test.status === 'draft') run(context, test, step);
  });
}

function expireUndo(context: CommandContext, test: ModelTest): void {
  if (context.deletedStep?.testId === test.id) context.deletedStep = null;
}

export const TEST_COMMANDS = {
  typeDraft: defineTestCommand(({ actions }, { test, choice }) => {
    const stepId = choice % 4 === 0 ? (pickItem(test.steps, choice / 4)?.id ?? null) : null;
    const uniqueText = createId();
    const texts = { intensity: '', heartRate: '', lactate: uniqueText };
    actions.saveStepDraft(buildStepDraft({ testId: test.id, stepId, texts }));
    if (test.status === 'draft') test.drafts[stepId ?? NEW_STEP] = uniqueText;
  }),

  discardDraft: defineTestCommand(({ actions }, { test }) => {
    actions.discardStepDraft(test.id, null);
    delete test.drafts[NEW_STEP];
  }),

  addStep: defineTestCommand((context, { test, choice }) => {
    const step = { id: createId(), intensity: 150 + (choice % 12) * 20, lactate: 1 + (choice % 7) };
    context.actions.saveStep(test.id, { ...step, heartRate: 150 });
    if (test.status !== 'draft' || test.steps.length === 30) return;
    test.steps.push({ ...step, excluded: false });
    const draftText = test.drafts[NEW_STEP];
    if (draftText) context.savedDraftTexts.set(step.id, draftText);
    delete test.drafts[NEW_STEP];
    expireUndo(context, test);
  }),

  editStep: defineStepCommand((context, test, step) => {
    step.intensity += 1;
    context.actions.saveStep(test.id, { ...step, heartRate: null });
    delete test.drafts[step.id];
    expireUndo(context, test);
  }),

  toggleExcluded: defineStepCommand((context, test, step) => {
    step.excluded = !step.excluded;
    context.actions.setStepExcluded(test.id, step.id, step.excluded);
    expireUndo(context, test);
  }),

  deleteStep: defineStepCommand((context, test, step) => {
    context.actions.deleteStep(test.id, step.id);
    context.deletedStep = { testId: test.id, index: test.steps.indexOf(step), step };
    test.steps = test.steps.filter((other) => other !== step);
    delete test.drafts[step.id];
  }),

  undoDeleteStep: defineTestCommand((context, { records }) => {
    context.actions.undoDeleteStep();
    const { deletedStep } = context;
    const test = records.tests.find(({ id }) => id === deletedStep?.testId);
    if (!deletedStep || !test) return;
    test.steps.splice(deletedStep.index, 0, deletedStep.step);
    expireUndo(context, test);
  }),

  finishTest: defineTestCommand((context, { test }) => {
    context.actions.finishTest(test.id);
    const intensities = test.steps.filter((step) => !step.excluded).map((step) => step.intensity);
    if (new Set(intensities).size < 4) return;
    test.status = 'complete';
    test.drafts = {};
    expireUndo(context, test);
  }),

  reopenTest: defineTestCommand(({ actions }, { test }) => {
    actions.reopenTest(test.id);
    test.status = 'draft';
  }),

  editNotes: defineTestCommand(({ actions }, { test, choice }) => {
    test.notes = `Note ${choice}`;
    actions.updateTestDetails(test.id, buildTest({ notes: test.notes }));
  }),

  setOverride: defineTestCommand(({ actions }, { test, choice }) => {
    const kind = choice % 2 === 0 ? 'LT1' : 'LT2';
    const intensity = 130 + (choice % 300);
    actions.setOverride(test.id, kind, { intensity, heartRate: null });
    test.overrides[kind] = intensity;
  }),

  chooseMethod: defineTestCommand(({ actions }, { test, choice }) => {
    test.lt2Method = choice % 2 === 0 ? 'dmax' : 'obla4';
    actions.chooseMethod(test.id, test.lt2Method);
    delete test.overrides.LT2;
  }),

  pinReference: defineTestCommand(({ actions }, { records, test }) => {
    actions.pinReference(test.id);
    records.pins[test.sport] = test.id;
  }),

  deleteTest: defineTestCommand(({ actions }, { records, test }) => {
    actions.deleteTest(test.id);
    records.tests = records.tests.filter((other) => other !== test);
    if (records.pins[test.sport] === test.id) delete records.pins[test.sport];
  }),
};

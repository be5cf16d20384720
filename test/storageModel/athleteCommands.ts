import { buildAthlete, buildTest } from '../builders';
import { ignoreExpectedError, pickItem, type UserCommand } from './commands';
import { getModelRecords } from './model';

export const ATHLETE_COMMANDS = {
  addAthlete({ actions, model }) {
    const athlete = buildAthlete();
    actions.addAthlete(athlete.id, athlete);
    model.athletes.push({ id: athlete.id, name: athlete.name });
    model.recordsByAthlete[athlete.id] = { tests: [], pins: {} };
    model.activeAthleteId = athlete.id;
  },

  renameAthlete({ actions, model }, choice) {
    const athlete = pickItem(model.athletes, choice);
    if (!athlete) return;
    athlete.name = `Athlete ${choice}`;
    actions.updateAthlete(athlete.id, buildAthlete(athlete));
  },

  switchAthlete({ actions, model }, choice) {
    const athlete = pickItem(model.athletes, choice);
    if (!athlete) return;
    actions.switchAthlete(athlete.id).then(() => {
      model.activeAthleteId = athlete.id;
    }, ignoreExpectedError);
  },

  deleteAthlete({ actions, model }, choice) {
    const athlete = pickItem(model.athletes, choice);
    if (!athlete) return;
    actions.deleteAthlete(athlete.id).then(() => {
      model.athletes = model.athletes.filter((other) => other !== athlete);
      delete model.recordsByAthlete[athlete.id];
      if (model.activeAthleteId === athlete.id) {
        model.activeAthleteId = model.athletes[0]?.id ?? null;
      }
    }, ignoreExpectedError);
  },

  exportAll({ actions }) {
    actions.loadAllRecords().catch(ignoreExpectedError);
  },

  chooseZoneSystem({ actions, model }, choice) {
    if (model.activeAthleteId === null) return;
    const zoneSystem = choice % 2 === 0 ? 'seven' : 'eight';
    actions.updateSettings({ zoneSystem });
    model.zoneSystem = zoneSystem;
  },

  createTest({ actions, model }, choice) {
    if (model.activeAthleteId === null) return;
    const test = buildTest(choice % 2 === 0 ? {} : { sport: 'running', unit: 'secPerKm' });
    actions.createTest(test.id, test);
    getModelRecords(model, model.activeAthleteId).tests.push({
      id: test.id,
      sport: test.sport,
      notes: '',
      status: 'draft',
      lt2Method: 'modDmax',
      steps: [],
      overrides: {},
      drafts: {},
    });
  },
} satisfies Record<string, UserCommand>;

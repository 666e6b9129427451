import { BORDER_CEASEFIRE } from './events/borderCeasefire';
import { CENTRAL_BANK_RATES } from './events/centralBankRates';
import { CHIP_PLANT_DELAY } from './events/chipPlantDelay';
import { DEEP_SEA_SURVEY } from './events/deepSeaSurvey';
import { ENERGY_DEBATE } from './events/energyDebate';
import { HOSPITAL_WAITING_TIMES } from './events/hospitalWaitingTimes';
import { PORT_ALDERN_LEAK } from './events/portAldernLeak';
import { RENT_CAP_BILL } from './events/rentCapBill';
import { SCHOOL_MEALS_STUDY } from './events/schoolMealsStudy';
import { SHORT_EVENTS } from './events/shortEvents';
import { TRANSIT_DATA_BREACH } from './events/transitDataBreach';
import type { SampleEvent, SampleOutlet } from './sampleNewsTypes';

// Every outlet, person, place and organisation in the sample news is fictional.
export const SAMPLE_OUTLETS: SampleOutlet[] = [
  { id: 'northwire', name: 'Northwire' },
  { id: 'the-meridian', name: 'The Meridian' },
  { id: 'daily-beacon', name: 'Daily Beacon' },
  { id: 'civic-ledger', name: 'Civic Ledger' },
  { id: 'harbour-post', name: 'Harbour Post' },
  { id: 'signal-24', name: 'Signal 24' },
  { id: 'field-notes', name: 'Field Notes' },
  { id: 'evening-courier', name: 'Evening Courier' },
];

export const SAMPLE_EVENTS: SampleEvent[] = [
  PORT_ALDERN_LEAK,
  CENTRAL_BANK_RATES,
  HOSPITAL_WAITING_TIMES,
  DEEP_SEA_SURVEY,
  CHIP_PLANT_DELAY,
  SCHOOL_MEALS_STUDY,
  ENERGY_DEBATE,
  TRANSIT_DATA_BREACH,
  BORDER_CEASEFIRE,
  RENT_CAP_BILL,
  ...SHORT_EVENTS,
];

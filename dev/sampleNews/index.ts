import { CENTRAL_BANK_RATES } from './events/centralBankRates';
import { HOSPITAL_WAITING_TIMES } from './events/hospitalWaitingTimes';
import { PORT_ALDERN_LEAK } from './events/portAldernLeak';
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

export const SAMPLE_EVENTS: SampleEvent[] = [PORT_ALDERN_LEAK, CENTRAL_BANK_RATES, HOSPITAL_WAITING_TIMES];

import { buildTimeline } from '../../src/utils/prescriptions';

const getStates = statuses =>
  buildTimeline({
    notices: [],
    status: statuses.at(-1),
    events: statuses.map(status => ({ status })),
  }).map(step => `${step.status}:${step.state}`);

it('lists the future steps of a prescription in progress', () => {
  expect(getStates(['stored', 'sent', 'received'])).toEqual([
    'sent:completed',
    'received:current',
    'in_preparation:future',
    'ready:future',
    'collected:future',
  ]);
});

it('ends the timeline at a rejection', () => {
  expect(getStates(['sent', 'received', 'rejected'])).toEqual([
    'sent:completed',
    'received:completed',
    'rejected:rejected',
  ]);
});

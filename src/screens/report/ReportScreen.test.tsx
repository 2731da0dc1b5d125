import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { DIRECTIVE_DISCLAIMER } from '@/core/disclaimer';
import * as compliance from '@/core/reports/compliance';
import { listItems } from '@/core/reports/sections';
import { reportStore } from '@/db/reports';
import { buildDirectiveSummary } from '@test/fixtures/directives';
import {
  buildCompliedReport,
  buildLookup,
  buildNumberedDirectives,
  buildReport,
} from '@test/fixtures/reports';
import { buildAircraftDirectives } from '@test/fixtures/research';
import { mockServer } from '@test/mockServer';
import { pressBackButton, pressButton } from '@test/pressButton';
import { renderApp, setOnline } from '@test/renderApp';

/** Offline unless `lookup` is given. */
async function openReport(
  report,
  { tier = 'pro', lookup, research = buildAircraftDirectives() } = {},
) {
  await reportStore.saveRecord(report.id, report);
  await setOnline(lookup !== undefined);
  mockServer.onPost('/directives/lookup').reply(200, lookup);
  mockServer.onGet('/aircraft/N12345/directives').reply(200, research);
  const app = await renderApp({ path: `reports/${report.id}`, tier });
  await screen.findByRole('heading', { name: report.title });
  return app;
}

async function submitAsComplied(user) {
  await user.press(await screen.findByRole('radio', { name: 'Complied' }));
  await pressButton(user, 'Done');
}

async function listStoredStatuses() {
  return listItems(await reportStore.getRecord('report-1')).map((item) => item.compliance.status);
}

test('acceptance check 5: Export PDF shares the title, both directive numbers and the disclaimer', async () => {
  const { user, services } = await openReport(
    buildReport({ directives: buildNumberedDirectives(2) }),
  );

  await pressButton(user, 'Export PDF');

  const [{ html }] = services.pdf.sharePdf.mock.lastCall;
  for (const text of ['2027 annual inspection', '2020-01-1', '2020-01-2', DIRECTIVE_DISCLAIMER]) {
    expect(html.split('<body>')[1]).toContain(text);
  }
});

test('a failed export is shown', async () => {
  const { user, services } = await openReport(buildReport());
  services.pdf.sharePdf.mockRejectedValue(new Error('Printing failed'));

  await pressButton(user, 'Export PDF');

  expect(await screen.findByText('Couldn’t create the PDF. Try again.')).toBeVisible();
});

test('several items are marked at once', async () => {
  const { user } = await openReport(buildReport());

  await user.press(await screen.findByRole('checkbox', { name: 'Select 2011-10-09' }));
  await user.press(screen.getByRole('checkbox', { name: 'Select 80-14-07' }));
  await pressButton(user, 'Mark 2');
  await submitAsComplied(user);
  await screen.findByRole('button', { name: 'Export PDF' });

  expect(await listStoredStatuses()).toEqual(['complied', 'open', 'complied']);
});

test('marking several items keeps an existing record unless the user confirms', async () => {
  const { user, services } = await openReport(buildCompliedReport());
  services.dialogs.confirmAction.mockResolvedValue(false);

  await user.press(await screen.findByRole('checkbox', { name: 'Select 2011-10-09' }));
  await pressButton(user, 'Mark 1');
  await pressButton(user, 'Done');
  await waitFor(() => expect(services.dialogs.confirmAction).toHaveBeenCalled());

  expect(await listStoredStatuses()).toEqual(['complied', 'open', 'open']);
});

test.each([
  ['sample data', { dataset: { state: 'sample' } }],
  ['the free list to a subscriber', { isPaid: false }],
])('the check counts as failed if the server sends %s', async (_response, overrides) => {
  await openReport(buildReport(), {
    lookup: buildLookup(),
    research: buildAircraftDirectives(overrides),
  });

  expect(await screen.findByText('Couldn’t check for new or changed directives')).toBeOnTheScreen();
});

test('a changed engine is offered for review', async () => {
  const { user } = await openReport(buildReport(), {
    lookup: buildLookup(),
    research: buildAircraftDirectives({ engine: { name: 'Lycoming O-360' } }),
  });

  await pressButton(user, 'Review');

  expect(
    await screen.findByText(/Engine: was Lycoming O-320 series, now Lycoming O-360/),
  ).toBeOnTheScreen();
});

test('a failed write is shown and leaves the form open', async () => {
  const { user } = await openReport(buildReport());
  await pressButton(user, /Seat rails/);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await submitAsComplied(user);

  expect(await screen.findByText(/^Couldn’t save to this device/)).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Complied' })).toBeChecked();
});

test.each([
  [true, false],
  [false, true],
])(
  'after Back and an answer of %s to discarding, a changed form is open: %s',
  async (isConfirmed, expected) => {
    const { user, services } = await openReport(buildReport());
    services.dialogs.confirmAction.mockResolvedValue(isConfirmed);
    await pressButton(user, /Seat rails/);
    await user.press(await screen.findByRole('radio', { name: 'Complied' }));

    await pressBackButton();

    expect(services.dialogs.confirmAction).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('radio', { name: 'Complied' }) !== null).toBe(expected);
  },
);

test('editing one of 500 items renders no other row', async () => {
  const { user } = await openReport(buildReport({ directives: buildNumberedDirectives(500) }));
  await user.press(await screen.findByText('Subject 2'));
  // Each render of a row calls this once.
  const describeCompliance = jest.spyOn(compliance, 'describeCompliance');

  await submitAsComplied(user);
  await screen.findByText('499');

  expect(describeCompliance.mock.calls.map(([record]) => record.status)).toEqual(['complied']);
});

describe('after a directive is superseded', () => {
  const successors = [buildDirectiveSummary({ number: '2027-01-01' })];
  const lookup = buildLookup(undefined, {
    '2011-10-09': { status: 'superseded', contentHash: 'changed', successors },
  });

  test('its item is marked', async () => {
    await openReport(buildCompliedReport(), { lookup });

    expect(await screen.findByText('Updated since saved')).toBeOnTheScreen();
  });

  test('a PDF exported before the update names the new directive', async () => {
    const { user, services } = await openReport(buildCompliedReport(), { lookup });
    await screen.findByRole('button', { name: 'Review' });

    await pressButton(user, 'Export PDF');

    expect(services.pdf.sharePdf.mock.lastCall[0].html).toContain(
      'New directives not in this report.</b> 2027-01-01',
    );
  });

  test('updating the report adds an open item and keeps the record', async () => {
    const { user } = await openReport(buildCompliedReport(), { lookup });

    await pressButton(user, 'Review');
    await pressButton(user, 'Update report');
    await screen.findByRole('button', { name: 'Export PDF' });

    expect(await listStoredStatuses()).toEqual(['complied', 'open', 'open', 'open']);
  });
});

describe('after the subscription lapses', () => {
  test('a compliance record is readable', async () => {
    const { user } = await openReport(buildCompliedReport({ aircraftTimeHr: 4205 }), {
      tier: 'free',
    });

    await pressButton(user, /Seat rails/);

    expect(await screen.findByText('4,205.0 h')).toBeVisible();
  });

  test.each(['Export PDF', 'Edit report details'])('%s opens the Paywall', async (name) => {
    const { user } = await openReport(buildReport(), { tier: 'free' });

    await pressButton(user, name);

    expect(await screen.findByRole('heading', { name: 'Tailscope Pro' })).toBeVisible();
  });
});

import { DEMO_CUSTOMER_NAME, DEMO_OWNER, test } from './support/fixtures';

test('period report', async ({ startApp }) => {
  const app = await startApp(DEMO_OWNER);
  await app.tapButtons('insights:title', 'insights:months.earlier');
  await app.captureScene('insights-earlier-months');
  await app.tapButtons('insights:months.later', 'insights:months.openReport');
  await app.selectOption('ui:period.lastMonth');
  await app.captureScene('report');
  await app.captureScene('report-scrolled', { isScrolled: true });
  await app.tapButtons(DEMO_CUSTOMER_NAME);
  await app.captureScene('report-customer');
});

test('period report without figures', async ({ startApp }) => {
  const app = await startApp(DEMO_OWNER);
  await app.tapButtons('insights:title', 'insights:months.openReport');
  await app.selectOption('ui:period.thisYear');
  await app.tapButtons('ui:period.previous.year', 'ui:period.previous.year');
  await app.captureScene('report-empty');
  for (const state of ['loading', 'error', 'offline'] as const) {
    await app.setNetworkState(state);
    await app.tapButtons('ui:period.previous.year');
    await app.captureScene(`report-${state}`, { isLoading: state === 'loading' });
  }
});

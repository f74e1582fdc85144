import type { Position } from '../src/domain/apiTypes';
import { API_URL } from './support/environment';
import { test as base, expect } from './support/fixtures';
import { getRouteCard, planTrip } from './support/planningSteps';
import { openSettings } from './support/settingsSteps';

const headers = { Authorization: 'Bearer dev-operator-token' };
const UNCOVERED_TOWN = 'Piazza Armerina';
const AREA_RADIUS_DEG = 0.03;

interface OperatorFixtures {
  /** Applies an operator file, which is rolled back after the test. */
  uploadFile: (kind: 'coverage' | 'scoring', content: object) => Promise<void>;
}

const test = base.extend<OperatorFixtures>({
  uploadFile: async ({ request }, use) => {
    let isApplied = false;
    await use(async (kind, content) => {
      const file = {
        name: `${kind}.json`,
        mimeType: 'application/json',
        buffer: Buffer.from(JSON.stringify(content)),
      };
      const upload = await request.post(`${API_URL}/admin/${kind}`, {
        headers,
        multipart: { file },
      });
      await expect(upload).toBeOK();
      const jobUrl = `${API_URL}/admin/jobs/${(await upload.json()).id}`;
      await expect
        .poll(async () => (await request.get(jobUrl, { headers })).json())
        .toMatchObject({ state: 'succeeded' });
      isApplied = true;
    });
    if (isApplied) {
      const rollback = await request.post(`${API_URL}/admin/rollback`, {
        headers,
      });
      await expect
        .poll(async () => (await request.get(`${API_URL}/health`)).json())
        .toEqual(await rollback.json());
    }
  },
});

// Applying a file takes a job, a reload on the server and a new plan in the app.
const expectUpdate = expect.configure({ timeout: 60_000 });
test.slow();

function buildSquareArea(name: string, { lat, lng }: Position) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  const ring = corners.map(([east, north]) => [
    lng + east * AREA_RADIUS_DEG,
    lat + north * AREA_RADIUS_DEG,
  ]);
  return {
    type: 'Feature',
    properties: { name },
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
}

test('a tenth town turns an open Low route High and joins the coverage list', async ({
  app,
  page,
  request,
  suggestions,
  uploadFile,
}) => {
  const destination = suggestions.destinations.find(
    ({ town }) => town === UNCOVERED_TOWN
  )!;
  const coverage = await (
    await request.get(`${API_URL}/admin/coverage`, { headers })
  ).json();
  coverage.features.push(buildSquareArea(UNCOVERED_TOWN, destination));
  await app.launch({
    vehicle: 'cityCar',
    start: { lat: destination.lat - 0.003, lng: destination.lng },
  });
  await planTrip(app, destination);
  await expect(getRouteCard(app, 'fastest')).toContainText('Low confidence');

  await uploadFile('coverage', coverage);

  await expectUpdate(getRouteCard(app, 'fastest')).toContainText(
    'High confidence'
  );
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await openSettings(app);
  await expect(page.getByText('Detailed road data: 10 towns')).toBeVisible();
  await expect(
    page.getByRole('button', { name: UNCOVERED_TOWN, exact: true })
  ).toBeVisible();
});

test('a new scoring model rescores the open comparison', async ({
  app,
  suggestions,
  uploadFile,
}) => {
  await app.launch({ vehicle: 'van' });
  await planTrip(app, suggestions.destinations[0]);
  const ring = getRouteCard(app, 'fastest').getByLabel(/^Comfort score/);
  const getScore = async () => Number(await ring.textContent());
  const initialScore = await getScore();

  await uploadFile('scoring', { oncomingWidthM: 3, oncomingPenalty: 80 });

  await expectUpdate.poll(getScore).toBeLessThan(initialScore);
});

import { expect, test } from '@playwright/test';

function fetchStandIn(mode, path) {
  return fetch(`${process.env.KURSO_FAKE_SERVER_URL}/stand-in/${mode}${path}`);
}

for (const [mode, expectedStatus] of Object.entries({ normal: 200, fail: 500, throttle: 429 })) {
  test(`the stand-in replies ${expectedStatus} in the mode ${mode}`, async () => {
    expect((await fetchStandIn(mode, '/rates')).status).toBe(expectedStatus);
  });
}

test('the sample history ends at the sample rate', async () => {
  const response = await fetchStandIn('normal', '/history?asset=USD&quote=MXN&range=1W');

  expect((await response.json()).at(-1).close).toBe('18.00541451');
});

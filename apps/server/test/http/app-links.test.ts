import { expect, test } from 'vitest';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer({
  appLinks: {
    ios: { teamId: 'TEAM123456', bundleId: 'org.example.app' },
    android: { packageName: 'org.example.app', certificateFingerprints: ['AB:CD'] },
  },
});

async function fetchAssociationFile(name) {
  const response = await fetch(`${server.url}/.well-known/${name}`, { redirect: 'error' });
  expect(response.headers.get('content-type')).toContain('application/json');
  return response.json();
}

test('iOS is told that the app opens sign-in links', async () => {
  expect(await fetchAssociationFile('apple-app-site-association')).toEqual({
    applinks: {
      details: [{ appIDs: ['TEAM123456.org.example.app'], components: [{ '/': '/sign-in/link' }] }],
    },
  });
});

test("Android is told the app's package and certificate", async () => {
  expect(await fetchAssociationFile('assetlinks.json')).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'org.example.app',
        sha256_cert_fingerprints: ['AB:CD'],
      },
    },
  ]);
});

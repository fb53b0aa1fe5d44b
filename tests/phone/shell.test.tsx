import { renderRouter, screen } from 'expo-router/testing-library';

test('signed out, the app opens on Sign in', async () => {
  renderRouter('./app');
  await screen.findAllByRole('heading');
  expect(screen).toHavePathname('/sign-in');
});

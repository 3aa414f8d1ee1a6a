import { act, renderHook } from '@testing-library/react-native';
import { testServices } from '../../test/stand-ins/test-services.tsx';
import { ServicesContext } from '../services.ts';
import { usePermission } from './use-permission.ts';

async function askForCamera(services) {
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  const { result } = await renderHook(() => usePermission('camera'), { wrapper });
  return result;
}

test('a permission is asked for as the component appears', async () => {
  const status = await askForCamera(testServices());

  expect(status.current).toBe('granted');
});

test('a refusal is a status, not an error', async () => {
  const services = testServices();
  services.permissions.set('camera', false);

  const status = await askForCamera(services);

  expect(status.current).toBe('denied');
});

test('a permission that is given in Settings is noticed on return', async () => {
  const services = testServices();
  services.permissions.set('camera', false);
  const status = await askForCamera(services);

  await act(() => services.permissions.set('camera', true));

  expect(status.current).toBe('granted');
});

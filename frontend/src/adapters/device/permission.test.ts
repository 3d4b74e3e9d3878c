import { createPermissionAdapter } from './permission';

function createDeniedPermission({ canAskAgain }) {
  const getResponse = async () => ({ status: 'denied', canAskAgain }) as const;
  return createPermissionAdapter(getResponse, getResponse);
}

describe('createPermissionAdapter', () => {
  it('reports an expired one-time grant as undetermined', async () => {
    const permission = createDeniedPermission({ canAskAgain: true });

    expect(await permission.getPermission()).toBe('undetermined');
  });

  it('reports a blocked permission as denied', async () => {
    const permission = createDeniedPermission({ canAskAgain: false });

    expect(await permission.getPermission()).toBe('denied');
  });

  it('reports a permission as denied after the user refuses the dialog', async () => {
    const permission = createDeniedPermission({ canAskAgain: true });

    await permission.requestPermission();

    expect(await permission.getPermission()).toBe('denied');
  });
});

export * from 'budoux';

// Imported before any module that reads the ports, so that tests can run beside `npm run dev`.
process.env.EXPO_PUBLIC_EMULATOR_PORT_OFFSET ??= '10';

import { createStoreVerifiers } from '@/server/stores/createStoreVerifiers';
import { buildServer } from './buildServer';
import { parseConfig } from './config';
import { runServer } from './runServer';

const config = parseConfig(process.env);

void buildServer({ config, verifiers: createStoreVerifiers(config) }).then((server) =>
  runServer(server, config),
);

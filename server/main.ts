import { buildServer } from './buildServer';
import { parseConfig } from './config';
import { runServer } from './runServer';
import { createStoreVerifiers } from './stores/createStoreVerifiers';

const config = parseConfig(process.env);

void buildServer({ config, verifiers: createStoreVerifiers(config) }).then((server) =>
  runServer(server, config),
);

import { loadEnvironmentFile } from './environment'
import { spawnDevServer, superviseProcesses } from './processes'

loadEnvironmentFile()
superviseProcesses([spawnDevServer(process.argv.slice(2), {})])

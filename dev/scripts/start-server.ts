import { loadEnvironmentFile } from './environment'
import { spawnDevServer } from './processes'
import { superviseProcess } from './supervisor'

loadEnvironmentFile()
superviseProcess(spawnDevServer(process.argv.slice(2), {}))

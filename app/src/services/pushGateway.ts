export type PushGateway = object

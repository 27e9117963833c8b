import type { Client, ClientPathsWithMethod, MethodResponse } from 'openapi-fetch';

import type { components, paths } from './generated';

export type Schemas = components['schemas'];

/** The body of a successful `GET` of `Path`. */
export type ResponseBody<Path extends ClientPathsWithMethod<Client<paths>, 'get'>> = MethodResponse<
  Client<paths>,
  'get',
  Path
>;

// Generated from server/openapi.json by `npm run openapi --prefix server`. Do not edit.

export interface paths {
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Check that the server can reach its database */
    get: operations['getHealth'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    Health: {
      /** @enum {string} */
      status: 'ok';
    };
    Error: {
      code: components['schemas']['ErrorCode'];
      message: string;
    };
    /** @enum {string} */
    ErrorCode:
      | 'invalid_request'
      | 'invalid_code'
      | 'code_expired'
      | 'unauthorized'
      | 'forbidden'
      | 'not_found'
      | 'reset_required'
      | 'member_limit_reached'
      | 'owner_cannot_leave'
      | 'payload_too_large'
      | 'unsupported_media_type'
      | 'invalid_image'
      | 'image_too_large'
      | 'hash_mismatch'
      | 'rate_limited'
      | 'internal_error'
      | 'service_unavailable'
      | 'mail_unavailable'
      | 'storage_unavailable';
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The server is ready */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Health'];
        };
      };
      /** @description service_unavailable */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
    };
  };
}

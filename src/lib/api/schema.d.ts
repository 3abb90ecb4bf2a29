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
  '/auth/code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Email a sign-in code */
    post: operations['sendSignInCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/session': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Exchange a code for a session token */
    post: operations['signIn'];
    /** End this session */
    delete: operations['signOut'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read the account */
    get: operations['getAccount'];
    put?: never;
    post?: never;
    /** Delete the account with its trees, visits and photos */
    delete: operations['deleteAccount'];
    options?: never;
    head?: never;
    /** Set the display name */
    patch: operations['updateProfile'];
    trace?: never;
  };
  '/me/avatar': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Replace the avatar with the centre square of a JPEG */
    put: operations['uploadAvatar'];
    post?: never;
    /** Remove the avatar */
    delete: operations['deleteAvatar'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/avatars/{avatarId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download an avatar by its unguessable id */
    get: operations['downloadAvatar'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sync/push': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Store a device's changes */
    post: operations['pushChanges'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sync/pull': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read the changes after a cursor */
    get: operations['pullChanges'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/photos': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Upload the file of a pushed photo */
    post: operations['uploadPhoto'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/photos/{id}/{variant}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download a photo at 512 px, at 2048 px or as uploaded */
    get: operations['downloadPhoto'];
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
    SyncChange:
      | components['schemas']['TreeChange']
      | components['schemas']['VisitChange']
      | components['schemas']['PhotoChange'];
    TreeChange: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      entity: 'tree';
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      createdAt: string;
      groups: {
        details?: components['schemas']['TreeDetailsGroup'];
        location?: components['schemas']['TreeLocationGroup'];
        privacy?: components['schemas']['TreePrivacyGroup'];
        reminder?: components['schemas']['TreeReminderGroup'];
        memorial?: components['schemas']['TreeMemorialGroup'];
        deletion?: components['schemas']['DeletionGroup'];
      };
    };
    TreeDetailsGroup: {
      /** Format: date-time */
      updatedAt: string;
      name: string;
      species: string | null;
      taxonId: number | null;
      storyNote: string;
    };
    TreeLocationGroup: {
      /** Format: date-time */
      updatedAt: string;
      lat: number;
      lng: number;
      placeName: string | null;
    };
    TreePrivacyGroup: {
      /** Format: date-time */
      updatedAt: string;
      /** @enum {string} */
      privacy: 'private' | 'public';
      exactLocation: boolean;
    };
    TreeReminderGroup: {
      /** Format: date-time */
      updatedAt: string;
      reminderDays: number | null;
    };
    TreeMemorialGroup: {
      /** Format: date-time */
      updatedAt: string;
      memorial: components['schemas']['Memorial'] | null;
    };
    Memorial: {
      personName: string;
      /** @description YYYY or YYYY-MM-DD */
      bornDate: string | null;
      /** @description YYYY or YYYY-MM-DD */
      diedDate: string | null;
      dedication: string;
      /** @description MM-DD */
      remembranceDay: string | null;
    };
    DeletionGroup: {
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      deletedAt: string | null;
    };
    VisitChange: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      entity: 'visit';
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      createdAt: string;
      groups: {
        parent?: components['schemas']['VisitParentGroup'];
        capture?: components['schemas']['VisitCaptureGroup'];
        note?: components['schemas']['VisitNoteGroup'];
        deletion?: components['schemas']['DeletionGroup'];
      };
    };
    VisitParentGroup: {
      /** Format: date-time */
      updatedAt: string;
      /** Format: uuid */
      treeId: string;
    };
    VisitCaptureGroup: {
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      takenAt: string;
      /** @description The photographer's wall-clock time, YYYY-MM-DDTHH:mm:ss */
      takenAtLocal: string;
      utcOffsetMinutes: number | null;
      isDateEstimated: boolean;
      lat: number | null;
      lng: number | null;
      headingDeg: number | null;
      pitchDeg: number | null;
    };
    VisitNoteGroup: {
      /** Format: date-time */
      updatedAt: string;
      note: string;
    };
    PhotoChange: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      entity: 'photo';
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      createdAt: string;
      /** Format: uuid */
      visitId: string;
      width: number;
      height: number;
      contentHash: string;
      sourceHash: string | null;
      sortIndex: number;
      groups: {
        alignment?: components['schemas']['PhotoAlignmentGroup'];
        deletion?: components['schemas']['DeletionGroup'];
      };
    };
    PhotoAlignmentGroup: {
      /** Format: date-time */
      updatedAt: string;
      alignment: components['schemas']['Alignment'] | null;
    };
    Alignment: {
      scale: number;
      rotationDeg: number;
      translateX: number;
      translateY: number;
      /** @enum {string} */
      source: 'automatic' | 'manual';
      /** Format: uuid */
      referenceFrameId: string;
    };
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
    SignInCodeRequest: {
      /** Format: email */
      email: string;
    };
    Session: {
      token: string;
      user: components['schemas']['Account'];
    };
    Account: {
      /** Format: uuid */
      id: string;
      email: string;
      /** @description Null until the user sets it. */
      displayName: string | null;
      /** @description Relative to the API's address. */
      avatarUrl: string | null;
      /** Format: date-time */
      createdAt: string;
    };
    SessionRequest: {
      /** Format: email */
      email: string;
      code: string;
    };
    ProfileUpdate: {
      displayName: string;
    };
    PushResponse: {
      /** @description In the order of `changes`. */
      results: components['schemas']['PushResult'][];
      /** Format: uuid */
      lastCommitId: string;
      /** Format: date-time */
      serverTime: string;
    };
    PushResult: {
      /** @description As it was sent; empty for a row without an id. */
      id: string;
      status: components['schemas']['PushStatus'];
      /** @description The cause of a rejection. */
      message?: string;
    };
    /** @enum {string} */
    PushStatus: 'ok' | 'invalid' | 'forbidden' | 'not_found' | 'deleted' | 'clock_skew';
    PushRequest: {
      /** Format: uuid */
      lastCommitId?: string | null;
      changes: components['schemas']['SyncChange'][];
    };
    PullResponse: {
      changes: components['schemas']['SyncRecord'][];
      removals: components['schemas']['SyncRemoval'][];
      cursor: string;
      /** Format: uuid */
      lastCommitId: string;
      hasMore: boolean;
      /** Format: date-time */
      serverTime: string;
    };
    SyncRecord:
      | components['schemas']['TreeRecord']
      | components['schemas']['VisitRecord']
      | components['schemas']['PhotoRecord']
      | components['schemas']['MembershipRecord']
      | components['schemas']['UserRecord'];
    TreeRecord: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      entity: 'tree';
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      createdAt: string;
      /** Format: uuid */
      ownerId: string;
      /**
       * Format: date-time
       * @description When the server received the deletion. It purges 30 days later.
       */
      deletionReceivedAt: string | null;
      groups: {
        details: components['schemas']['TreeDetailsGroup'];
        location: components['schemas']['TreeLocationGroup'];
        privacy: components['schemas']['TreePrivacyGroup'];
        reminder: components['schemas']['TreeReminderGroup'];
        memorial: components['schemas']['TreeMemorialGroup'];
        deletion: components['schemas']['DeletionGroup'];
      };
    };
    VisitRecord: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      entity: 'visit';
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      createdAt: string;
      /** Format: uuid */
      authorId: string;
      /** Format: uuid */
      deletedBy: string | null;
      /**
       * Format: date-time
       * @description When the server received the deletion. It purges 30 days later.
       */
      deletionReceivedAt: string | null;
      groups: {
        parent: components['schemas']['VisitParentGroup'];
        capture: components['schemas']['VisitCaptureGroup'];
        note: components['schemas']['VisitNoteGroup'];
        deletion: components['schemas']['DeletionGroup'];
      };
    };
    PhotoRecord: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      entity: 'photo';
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      createdAt: string;
      /** Format: uuid */
      visitId: string;
      width: number;
      height: number;
      contentHash: string;
      sourceHash: string | null;
      sortIndex: number;
      /** @description Null until the file is uploaded. */
      remoteKey: string | null;
      /**
       * Format: date-time
       * @description When the server received the deletion. It purges 30 days later.
       */
      deletionReceivedAt: string | null;
      groups: {
        alignment: components['schemas']['PhotoAlignmentGroup'];
        deletion: components['schemas']['DeletionGroup'];
      };
    };
    MembershipRecord: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      entity: 'membership';
      /** @description `<treeId>:<userId>` */
      id: string;
      /**
       * Format: date-time
       * @description When the user joined.
       */
      createdAt: string;
      /** Format: uuid */
      treeId: string;
      /** Format: uuid */
      userId: string;
      /** @enum {string} */
      role: 'owner' | 'keeper';
      isHiddenFromPublic: boolean;
    };
    UserRecord: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      entity: 'user';
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      createdAt: string;
      displayName: string | null;
      /** @description Relative to the API's address. */
      avatarUrl: string | null;
    };
    SyncRemoval: {
      entity: components['schemas']['SyncEntity'];
      id: string;
      reason: components['schemas']['RemovalReason'];
    };
    /** @enum {string} */
    SyncEntity: 'tree' | 'visit' | 'photo' | 'membership' | 'user';
    /**
     * @description `deleted`: someone else deleted the record. `purged`: the record is gone for good. `access_lost`: the user can no longer read the record's tree, so a device keeps the user's own visits.
     * @enum {string}
     */
    RemovalReason: 'deleted' | 'purged' | 'access_lost';
    PhotoUpload: {
      remoteKey: string;
    };
    /** @enum {string} */
    PhotoVariant: 'thumbnail' | 'display' | 'original';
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
  sendSignInCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignInCodeRequest'];
      };
    };
    responses: {
      /** @description The code was sent */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description invalid_request */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description rate_limited */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description mail_unavailable */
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
  signIn: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SessionRequest'];
      };
    };
    responses: {
      /** @description The session. A new account has no `displayName`. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      /** @description invalid_request, invalid_code, code_expired */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description rate_limited */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
    };
  };
  signOut: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The token is revoked */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description unauthorized */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
    };
  };
  getAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The account */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description unauthorized */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
    };
  };
  deleteAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The account is gone */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description unauthorized */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
    };
  };
  updateProfile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProfileUpdate'];
      };
    };
    responses: {
      /** @description The account */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description invalid_request */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description unauthorized */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description rate_limited */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
    };
  };
  uploadAvatar: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'image/jpeg': string;
      };
    };
    responses: {
      /** @description The account */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description unauthorized */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description payload_too_large */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description invalid_image, image_too_large */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description rate_limited */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description storage_unavailable */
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
  deleteAvatar: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The account */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description unauthorized */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description rate_limited */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
    };
  };
  downloadAvatar: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        avatarId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description A square JPEG of 256 px */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': string;
        };
      };
      /** @description invalid_request */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description not_found */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description storage_unavailable */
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
  pushChanges: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PushRequest'];
      };
    };
    responses: {
      /** @description A status for each row */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PushResponse'];
        };
      };
      /** @description invalid_request */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description unauthorized */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description reset_required */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description payload_too_large */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description rate_limited */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
    };
  };
  pullChanges: {
    parameters: {
      query?: {
        /** @description The last `cursor`. Omit it at first. */
        since?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Up to 1,000 records and removals */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PullResponse'];
        };
      };
      /** @description invalid_request */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description unauthorized */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description reset_required */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
    };
  };
  uploadPhoto: {
    parameters: {
      query: {
        photoId: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'image/jpeg': string;
      };
    };
    responses: {
      /** @description The file is stored */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PhotoUpload'];
        };
      };
      /** @description invalid_request */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description unauthorized */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description forbidden */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description not_found */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description payload_too_large */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description hash_mismatch, invalid_image, image_too_large */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description rate_limited */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description storage_unavailable */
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
  downloadPhoto: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
        variant: components['schemas']['PhotoVariant'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The file */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': string;
        };
      };
      /** @description The cached copy may still be shown */
      304: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description invalid_request */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description unauthorized */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description not_found */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description storage_unavailable */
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

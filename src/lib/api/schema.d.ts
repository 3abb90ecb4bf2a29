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
    /** Download a photo at 512, 1280 or 2048 px, or as uploaded */
    get: operations['downloadPhoto'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invites': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List a tree's open invites */
    get: operations['listInvites'];
    put?: never;
    /** Create an invite link that lasts 14 days */
    post: operations['createInvite'];
    /** Revoke an invite */
    delete: operations['revokeInvite'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invites/{token}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Preview an invite's tree */
    get: operations['previewInvite'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invites/{token}/cover': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download the preview's photo */
    get: operations['downloadInviteCover'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invites/{token}/accept': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Join the tree as a keeper */
    post: operations['acceptInvite'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/trees/{treeId}/members/{userId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Remove a keeper, or leave with the user's own id */
    delete: operations['removeMember'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/trees/{treeId}/owner': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Hand the tree to one of its keepers */
    put: operations['transferOwnership'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/trees/{treeId}/membership': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Hide or show the user's own visits in the tree's public story */
    put: operations['setHiddenFromPublic'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/former-memberships': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the trees that the user no longer keeps and that still hold their visits */
    get: operations['listFormerMemberships'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stories/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read a public story with its 20 newest visits */
    get: operations['getStory'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stories/{id}/visits': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read a page of a story's visits, newest first */
    get: operations['listStoryVisits'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/people/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read a person with the public stories that credit them */
    get: operations['getPerson'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stories/{id}/like': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Like a story */
    put: operations['likeStory'];
    post?: never;
    /** Remove a like */
    delete: operations['unlikeStory'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stories/{id}/follow': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Follow a tree */
    put: operations['followStory'];
    post?: never;
    /** Stop following a tree */
    delete: operations['unfollowStory'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/people/{id}/follow': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Follow a person */
    put: operations['followPerson'];
    post?: never;
    /** Stop following a person */
    delete: operations['unfollowPerson'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/follows': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the followed stories and people */
    get: operations['listFollows'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/feed': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read the public visits of followed trees and people, newest first */
    get: operations['getFeed'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Report a public story, visit or person */
    post: operations['createReport'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/people/{id}/block': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Block a person */
    put: operations['blockPerson'];
    post?: never;
    /** Unblock a person */
    delete: operations['unblockPerson'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/blocks': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the blocked people */
    get: operations['listBlocks'];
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
      sourceHash: string;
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
      | 'follow_limit_reached'
      | 'invite_invalid'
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
      /** @description Null until the user sets it. */
      displayName: string | null;
      /** @description Relative to the API's address. */
      avatarUrl: string | null;
      email: string;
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
      /**
       * Format: uuid
       * @description A random id that the pushes and pulls of one sync share. Those pulls omit the records that the pushes created exactly as sent.
       */
      runId?: string;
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
      sourceHash: string;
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
    PhotoVariant: 'thumbnail' | 'medium' | 'display' | 'original';
    CreatedInvite: {
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      expiresAt: string;
      token: string;
      url: string;
    };
    InviteRequest: {
      /** Format: uuid */
      treeId: string;
    };
    InviteList: {
      invites: components['schemas']['Invite'][];
    };
    Invite: {
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      createdAt: string;
      /** Format: date-time */
      expiresAt: string;
    };
    InvitePreview: {
      /** Format: uuid */
      treeId: string;
      name: string;
      species: string | null;
      isMemorial: boolean;
      isPublic: boolean;
      owner: components['schemas']['Person'];
      /** @description Relative to the API's address. */
      coverUrl: string | null;
      /** Format: date-time */
      expiresAt: string;
      isMember: boolean;
    };
    Person: {
      /** Format: uuid */
      id: string;
      /** @description Null until the user sets it. */
      displayName: string | null;
      /** @description Relative to the API's address. */
      avatarUrl: string | null;
    };
    InviteAcceptance: {
      /** Format: uuid */
      treeId: string;
      wasAlreadyMember: boolean;
    };
    InviteAcceptRequest: {
      isHiddenFromPublic?: boolean;
    };
    OwnershipTransfer: {
      /** Format: uuid */
      userId: string;
    };
    MembershipUpdate: {
      isHiddenFromPublic: boolean;
    };
    FormerMemberships: {
      memberships: components['schemas']['FormerMembership'][];
    };
    FormerMembership: {
      /** Format: uuid */
      treeId: string;
      /** @description Null unless the tree is a public story. */
      treeName: string | null;
      /** Format: date-time */
      endedAt: string;
      visitCount: number;
      isHiddenFromPublic: boolean;
    };
    Story: {
      /** Format: uuid */
      id: string;
      /** @description The link to share. */
      url: string;
      name: string;
      species: string | null;
      storyNote: string;
      memorial: components['schemas']['StoryMemorial'] | null;
      location: components['schemas']['StoryLocation'];
      /** @description The owner first, unless opted out. */
      credits: components['schemas']['StoryCredit'][];
      visitCount: number;
      likeCount: number;
      isLiked: boolean;
      isFollowed: boolean;
      oldestVisit: components['schemas']['StoryVisit'] | null;
      visits: components['schemas']['StoryVisit'][];
      /** @description Pass it as `cursor` for the next page. Null on the last page. */
      nextCursor: string | null;
    };
    StoryMemorial: {
      personName: string;
      bornDate: string | null;
      diedDate: string | null;
      dedication: string;
    };
    StoryLocation: {
      lat: number;
      lng: number;
      /** @description Null for an exact location. */
      radiusMeters: number | null;
      /** @description Null for an approximate location. */
      placeName: string | null;
    };
    StoryCredit: {
      /** Format: uuid */
      id: string;
      /** @description Null until the user sets it. */
      displayName: string | null;
      /** @description Relative to the API's address. */
      avatarUrl: string | null;
      isOwner: boolean;
      visitCount: number;
      isFollowed: boolean;
    };
    StoryVisit: {
      /** Format: uuid */
      id: string;
      takenAtLocal: string;
      isDateEstimated: boolean;
      note: string;
      author: components['schemas']['Person'];
      /** @description Never empty. The first is the cover. */
      photos: components['schemas']['StoryPhoto'][];
    };
    StoryPhoto: {
      /** Format: uuid */
      id: string;
      width: number;
      height: number;
      alignment: components['schemas']['Alignment'] | null;
      /** @description Relative to the API's address. */
      thumbnailUrl: string;
      displayUrl: string;
    };
    StoryVisitPage: {
      visits: components['schemas']['StoryVisit'][];
      /** @description Pass it as `cursor` for the next page. Null on the last page. */
      nextCursor: string | null;
    };
    PersonPage: {
      person: components['schemas']['Person'];
      isFollowed: boolean;
      stories: components['schemas']['StorySummary'][];
      /** @description Pass it as `cursor` for the next page. Null on the last page. */
      nextCursor: string | null;
    };
    StorySummary: {
      /**
       * Format: uuid
       * @description The tree's id.
       */
      id: string;
      name: string;
      species: string | null;
      isMemorial: boolean;
      thumbnailUrl: string | null;
    };
    Follows: {
      stories: components['schemas']['StorySummary'][];
      people: components['schemas']['Person'][];
    };
    FeedPage: {
      visits: components['schemas']['FeedItem'][];
      /** @description Pass it as `cursor` for the next page. Null on the last page. */
      nextCursor: string | null;
    };
    FeedItem: {
      /** Format: uuid */
      id: string;
      takenAtLocal: string;
      isDateEstimated: boolean;
      note: string;
      author: components['schemas']['Person'];
      /** @description Never empty. The first is the cover. */
      photos: components['schemas']['StoryPhoto'][];
      story: {
        /**
         * Format: uuid
         * @description The tree's id.
         */
        id: string;
        name: string;
        species: string | null;
        isMemorial: boolean;
      };
    };
    Report: {
      targetType: components['schemas']['ReportTargetType'];
      /** Format: uuid */
      targetId: string;
      reason: components['schemas']['ReportReason'];
      note?: string;
    };
    /** @enum {string} */
    ReportTargetType: 'story' | 'visit' | 'person';
    /** @enum {string} */
    ReportReason: 'spam' | 'harassment' | 'inappropriate' | 'privacy' | 'other';
    Blocks: {
      people: components['schemas']['Person'][];
    };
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
        /** @description A random id that the pushes and pulls of one sync share. Those pulls omit the records that the pushes created exactly as sent. */
        runId?: string;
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
  listInvites: {
    parameters: {
      query: {
        treeId: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The newest first */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InviteList'];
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
    };
  };
  createInvite: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InviteRequest'];
      };
    };
    responses: {
      /** @description Only this response has the token and the URL */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CreatedInvite'];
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
  revokeInvite: {
    parameters: {
      query: {
        inviteId: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Done. A repeat changes nothing. */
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
  previewInvite: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        token: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The preview */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InvitePreview'];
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
      /** @description invite_invalid */
      410: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
    };
  };
  downloadInviteCover: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        token: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description At most 2048 px, without metadata */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': string;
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
      /** @description invite_invalid */
      410: {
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
  acceptInvite: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        token: string;
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['InviteAcceptRequest'];
      };
    };
    responses: {
      /** @description The next pull brings the tree */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InviteAcceptance'];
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
      /** @description member_limit_reached */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
      /** @description invite_invalid */
      410: {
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
  removeMember: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        treeId: string;
        userId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Done. A repeat changes nothing. */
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
      /** @description owner_cannot_leave */
      409: {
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
  transferOwnership: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        treeId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['OwnershipTransfer'];
      };
    };
    responses: {
      /** @description Done. A repeat changes nothing. */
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
  setHiddenFromPublic: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        treeId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MembershipUpdate'];
      };
    };
    responses: {
      /** @description Done. A repeat changes nothing. */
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
  listFormerMemberships: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The latest to end first */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['FormerMemberships'];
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
  getStory: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The story */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Story'];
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
    };
  };
  listStoryVisits: {
    parameters: {
      query?: {
        cursor?: string;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Up to 20 visits */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StoryVisitPage'];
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
      /** @description not_found */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
    };
  };
  getPerson: {
    parameters: {
      query?: {
        cursor?: string;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The person and up to 20 stories */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PersonPage'];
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
      /** @description not_found */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Error'];
        };
      };
    };
  };
  likeStory: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Done. A repeat changes nothing. */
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
  unlikeStory: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Done. A repeat changes nothing. */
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
  followStory: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Done. A repeat changes nothing. */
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
      /** @description follow_limit_reached */
      409: {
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
  unfollowStory: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Done. A repeat changes nothing. */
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
  followPerson: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Done. A repeat changes nothing. */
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
      /** @description follow_limit_reached */
      409: {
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
  unfollowPerson: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Done. A repeat changes nothing. */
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
  listFollows: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Stories that are not public now are left out */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Follows'];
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
  getFeed: {
    parameters: {
      query?: {
        cursor?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Up to 20 visits */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['FeedPage'];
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
    };
  };
  createReport: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['Report'];
      };
    };
    responses: {
      /** @description Done. A repeat changes nothing. */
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
  blockPerson: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Done. A repeat changes nothing. */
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
  unblockPerson: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Done. A repeat changes nothing. */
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
  listBlocks: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The latest block first */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Blocks'];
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
}

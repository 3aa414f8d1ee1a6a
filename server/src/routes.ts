import { accountRoutes } from './accounts/routes.ts';
import { requireSignIn } from './auth/access-tokens.ts';
import { authRoutes } from './auth/routes.ts';
import { backupRoutes } from './backups/routes.ts';
import { catalogueRoutes } from './catalogue/routes.ts';
import type { Context } from './context.ts';
import { exportRoutes } from './export/routes.ts';
import { requireFamilyAccess } from './families/access.ts';
import { adultRoutes, startOrJoinRoutes } from './families/routes.ts';
import type { App } from './http/app.ts';
import { photoRoutes } from './photos/routes.ts';
import { purchaseRoutes, storeListRoutes, storeNotificationRoutes } from './purchases/routes.ts';
import { statusRoutes } from './status/routes.ts';
import { syncRoutes } from './sync/routes.ts';

/** The scope in which a route is listed decides who may call it. */
export function registerRoutes(app: App, context: Context): void {
  function publicRoutes(scope: App): void {
    statusRoutes(scope, context);
    authRoutes(scope, context);
    storeNotificationRoutes(scope, context);
  }

  function signedInRoutes(scope: App): void {
    requireSignIn(scope, context);

    accountRoutes(scope, context);
    startOrJoinRoutes(scope, context);
    storeListRoutes(scope, context);
    catalogueRoutes(scope, context);
  }

  function familyRoutes(scope: App): void {
    requireSignIn(scope, context);
    requireFamilyAccess(scope, context);

    adultRoutes(scope, context);
    syncRoutes(scope, context);
    photoRoutes(scope, context);
    backupRoutes(scope, context);
    exportRoutes(scope, context);
    purchaseRoutes(scope, context);
  }

  app.register(publicRoutes);
  app.register(signedInRoutes);
  app.register(familyRoutes, { prefix: '/families/:familyId' });
}

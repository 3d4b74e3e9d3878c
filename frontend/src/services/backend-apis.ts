import type { AxiosInstance } from 'axios';
import { createContentApi, type ContentApi } from './content.api';
import { createFeedbackApi, type FeedbackApi } from './feedback.api';
import { createRouteApi, type RouteApi } from './route.api';

export interface BackendApis {
  contentApi: ContentApi;
  feedbackApi: FeedbackApi;
  routeApi: RouteApi;
}

export function createBackendApis(client: AxiosInstance): BackendApis {
  return {
    contentApi: createContentApi(client),
    feedbackApi: createFeedbackApi(client),
    routeApi: createRouteApi(client),
  };
}

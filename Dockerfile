FROM node:22-slim AS manifests
WORKDIR /app
COPY package.json package-lock.json ./
COPY domain/package.json domain/
COPY backend/package.json backend/
COPY admin/package.json admin/
COPY frontend/package.json frontend/
COPY dev/package.json dev/

FROM manifests AS console
RUN npm ci --workspace admin --workspace domain --ignore-scripts
COPY tsconfig.base.json ./
COPY domain domain
COPY design design
COPY admin admin
RUN npm run build

FROM manifests
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000
# Without --legacy-peer-deps, Drizzle's optional peer expo-sqlite would add Expo and React Native.
RUN npm ci --workspace backend --workspace domain --omit=dev --legacy-peer-deps --ignore-scripts \
  && npm cache clean --force
COPY tsconfig.json tsconfig.base.json ./
COPY domain domain
COPY design design
COPY backend backend
COPY --from=console /app/admin/dist admin/dist
USER node
EXPOSE 4000
HEALTHCHECK --start-period=30s \
  CMD node -e "fetch('http://127.0.0.1:$PORT/health').then(({ ok }) => process.exit(ok ? 0 : 1))"
CMD ["node", "--import", "tsx", "backend/src/server.ts"]

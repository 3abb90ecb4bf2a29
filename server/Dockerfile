# Build from the repository root: docker build --tag leafback-server server

FROM node:22-slim AS build
WORKDIR /app
COPY package.json package-lock.json ./
RUN npm ci
COPY . .
RUN npm run build && npm prune --omit=dev && rm -r src

FROM node:22-slim
WORKDIR /app
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
COPY --from=build /app ./
# A volume mounted here takes this owner. Set PHOTO_DIRECTORY=/photos to use it.
RUN install --directory --owner=node --group=node /photos
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((response) => process.exit(response.ok ? 0 : 1))"]
# Without npm in between, SIGTERM reaches the server.
CMD ["node", "dist/main.js"]

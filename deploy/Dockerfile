# Never built by the project's tests. Its npm steps are those of the package, which is tested.
FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:24-bookworm-slim
COPY --from=build /tmp/team-mileage-*.tgz /tmp/
RUN npm install --global --ignore-scripts /tmp/team-mileage-*.tgz \
  && npm cache clean --force && rm /tmp/team-mileage-*.tgz \
  && install -d -o node -m 700 /data
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 4000
HEALTHCHECK --start-period=20s CMD node -e "fetch('http://127.0.0.1:4000/healthz').then((reply) => process.exit(reply.ok ? 0 : 1))"
ENTRYPOINT ["team-mileage"]
CMD ["start"]

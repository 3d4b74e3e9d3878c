name: lookabout

services:
  server:
    build: .
    env_file: .env
    environment:
      DATABASE_URL: postgres://lookabout:${POSTGRES_PASSWORD}@database/lookabout
      HOST: 0.0.0.0
      PORT: 4000
    ports:
      - 127.0.0.1:${PORT:-4000}:4000
    depends_on:
      database:
        condition: service_healthy
    stop_grace_period: 30s
    restart: unless-stopped

  database:
    image: postgres:17
    environment:
      POSTGRES_USER: lookabout
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username lookabout
      interval: 5s
      start_period: 60s
    restart: unless-stopped

volumes:
  database:

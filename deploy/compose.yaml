name: pathloom

x-server: &server
  build: ../server
  restart: unless-stopped
  stop_grace_period: 30s
  environment:
    DATABASE_URL: postgresql://pathloom:${POSTGRES_PASSWORD:?}@postgres/pathloom
    REDIS_URL: redis://redis
    PUBLIC_URL: https://${API_DOMAIN:?}
    SECRET_KEY: ${SECRET_KEY:?}
    ENCRYPTION_KEY: ${ENCRYPTION_KEY:?}
    SMTP_URL: ${SMTP_URL:?}
    MAIL_FROM: ${MAIL_FROM:?}
    ANDROID_APP_URL: ${ANDROID_APP_URL:-}
    IOS_APP_URL: ${IOS_APP_URL:-}
    # Only the proxy can reach the API, so its X-Forwarded-For header is trusted.
    FORWARDED_ALLOW_IPS: '*'
  depends_on:
    migrate: { condition: service_completed_successfully }
    redis: { condition: service_started }

services:
  migrate:
    <<: *server
    command: migrate
    restart: 'no'
    depends_on:
      postgres: { condition: service_healthy }

  api:
    <<: *server
    command: serve --host 0.0.0.0
    deploy:
      replicas: ${API_PROCESSES:-2}

  worker:
    <<: *server
    command: worker

  beat:
    <<: *server
    command: beat

  postgres:
    image: postgres:15
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: pathloom
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username pathloom
      interval: 2s
      retries: 30

  redis:
    image: redis:7
    restart: unless-stopped
    command: [redis-server, --save, '']

  proxy:
    image: caddy:2
    restart: unless-stopped
    environment:
      API_DOMAIN: ${API_DOMAIN:?}
    ports: ['80:80', '443:443']
    volumes: ['./Caddyfile:/etc/caddy/Caddyfile:ro', 'certificates:/data']

volumes:
  certificates:
  database:

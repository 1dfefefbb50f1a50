# The whole service on one machine. Copy .env.example to .env first.
name: tutti

x-server-environment: &server-environment
  PUBLIC_URL: https://${DOMAIN:?}
  DATABASE_URL: mysql+pymysql://tutti:${MYSQL_PASSWORD:?}@mysql:3306/tutti
  REDIS_URL: redis://redis:6379/0
  STORAGE_DIRECTORY: /var/lib/tutti
  TRUSTED_PROXIES: 172.30.0.2
  METRICS_HOST: 0.0.0.0
  METRICS_PORT: '9100'

x-server: &server
  build: ../apps/server
  env_file: .env
  environment: *server-environment
  volumes: [documents:/var/lib/tutti]
  init: true
  restart: unless-stopped
  depends_on:
    migration: { condition: service_completed_successfully }
    redis: { condition: service_healthy }

services:
  migration:
    <<: *server
    command: tutti migrate
    restart: 'no'
    depends_on:
      mysql: { condition: service_healthy }

  api:
    <<: *server
    command: tutti serve
    # The longest text job finishes within this time.
    stop_grace_period: 3m
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/ready')
      interval: 15s
      start_period: 30s

  worker:
    <<: *server
    command: celery --quiet --app tutti.worker worker --concurrency ${WORKER_CONCURRENCY:-2}
    environment:
      <<: *server-environment
      PROMETHEUS_MULTIPROC_DIR: /run/metrics
    tmpfs: ['/run/metrics:uid=10001']

  beat:
    <<: *server
    command: celery --quiet --app tutti.worker beat

  proxy:
    image: caddy:2-alpine
    environment:
      DOMAIN: ${DOMAIN:?}
    ports: ['80:80', '443:443']
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    networks:
      default: { ipv4_address: 172.30.0.2 }
    restart: unless-stopped
    depends_on:
      api: { condition: service_healthy }

  mysql:
    image: mysql:8.4
    # Binary logs hold deleted text until they expire, here after seven days.
    command: --binlog-expire-logs-seconds=604800
    environment:
      MYSQL_DATABASE: tutti
      MYSQL_USER: tutti
      MYSQL_PASSWORD: ${MYSQL_PASSWORD:?}
      MYSQL_RANDOM_ROOT_PASSWORD: 'yes'
    volumes: [mysql-data:/var/lib/mysql]
    restart: unless-stopped
    healthcheck:
      test: [CMD, mysqladmin, ping, --host=127.0.0.1]
      interval: 5s
      retries: 60

  redis:
    image: redis:7-alpine
    command: redis-server --appendonly yes
    volumes: [redis-data:/data]
    restart: unless-stopped
    healthcheck:
      test: [CMD, redis-cli, ping]
      interval: 5s

networks:
  default:
    ipam:
      config:
        # The proxy's fixed address lies outside the range that other containers draw from.
        - { subnet: 172.30.0.0/24, ip_range: 172.30.0.128/25 }

volumes:
  documents:
  certificates:
  mysql-data:
  redis-data:

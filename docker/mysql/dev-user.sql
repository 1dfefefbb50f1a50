CREATE USER 'tutti'@'%' IDENTIFIED BY 'tutti';
GRANT ALL ON `tutti%`.* TO 'tutti'@'%';
